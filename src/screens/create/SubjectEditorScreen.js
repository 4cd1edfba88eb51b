import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';

export function SubjectEditorScreen() {
  return <Screen header={<Header />} />;
}
