import { Screen } from '@/components/Screen';

export function CreditsScreen() {
  return <Screen />;
}
