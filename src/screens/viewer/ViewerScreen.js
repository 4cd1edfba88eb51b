import { Screen } from '@/components/Screen';

export function ViewerScreen() {
  return <Screen />;
}
