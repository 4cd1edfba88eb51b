import { DocumentPage } from './components/DocumentPage';

const SECTION_ICONS = {
  photos: 'people-outline',
  content: 'shield-outline',
  comics: 'color-palette-outline',
  freeComics: 'gift-outline',
  subscription: 'card-outline',
};

export function TermsScreen() {
  return <DocumentPage name="terms" sectionIcons={SECTION_ICONS} />;
}
