import { Screen } from '@/components/Screen';

export function MyComicsScreen() {
  return <Screen />;
}
