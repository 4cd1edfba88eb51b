import { Screen } from '@/components/Screen';

export function TemplateDetailScreen() {
  return <Screen />;
}
