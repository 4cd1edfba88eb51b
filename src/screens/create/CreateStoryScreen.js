import { Screen } from '@/components/Screen';

export function CreateStoryScreen() {
  return <Screen />;
}
