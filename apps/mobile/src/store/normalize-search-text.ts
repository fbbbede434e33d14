import deburr from 'lodash/deburr';

/** Lower case without accents. NFD separates most of them; `deburr` also maps letters such as ø and ß. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase().trim();
}
