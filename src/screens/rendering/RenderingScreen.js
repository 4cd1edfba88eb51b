import { Screen } from '@/components/Screen';

export function RenderingScreen() {
  return <Screen />;
}
