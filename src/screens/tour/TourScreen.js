import { Screen } from '@/components/Screen';

export function TourScreen() {
  return <Screen />;
}
