import { DocumentPage } from './components/DocumentPage';

const SECTION_ICONS = {
  photos: 'image-outline',
  retention: 'time-outline',
  account: 'person-outline',
  links: 'link-outline',
  analytics: 'stats-chart-outline',
  deletion: 'trash-outline',
};

export function PrivacyScreen() {
  return <DocumentPage name="privacy" sectionIcons={SECTION_ICONS} />;
}
