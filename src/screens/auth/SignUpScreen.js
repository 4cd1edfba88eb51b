import { Screen } from '@/components/Screen';

export function SignUpScreen() {
  return <Screen />;
}
