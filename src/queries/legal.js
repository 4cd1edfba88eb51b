import { useTranslatedQuery } from './translated-query';

/** @param {'privacy' | 'terms'} documentName */
export const useLegalDocumentQuery = (documentName) =>
  useTranslatedQuery(['legal'], `/legal/${documentName}`);
