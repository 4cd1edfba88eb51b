import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export function TemplatePickerScreen() {
  return <Screen header={<Header />} />;
}
