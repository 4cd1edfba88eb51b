import { Screen } from '@/components/Screen';

export function CreateOptionsScreen() {
  return <Screen />;
}
