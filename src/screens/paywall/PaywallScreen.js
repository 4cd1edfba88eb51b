import { Screen } from '@/components/Screen';

export function PaywallScreen() {
  return <Screen />;
}
