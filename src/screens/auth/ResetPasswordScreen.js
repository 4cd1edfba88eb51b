import { Screen } from '@/components/Screen';

export function ResetPasswordScreen() {
  return <Screen />;
}
