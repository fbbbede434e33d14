import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { formatTimeZone, isKnownTimeZone } from '@yttria/dosimetry';
import sortBy from 'lodash/sortBy';
import { normalizeSearchText } from '../../../store/normalize-search-text';

export interface TimeZoneEntry {
  title: string;
  subtitle: string;
  /** The zone's IANA name, then its aliases. */
  names: string[];
  searchText: string;
}

const UTC_ZONE = {
  name: 'UTC',
  group: [],
  countryName: 'Worldwide',
  alternativeName: 'Coordinated Universal Time',
  abbreviation: 'GMT',
  mainCities: [],
};

/** Hermes has no `Intl.supportedValuesOf`, so the list is bundled. `leadingNames` come first. */
export function listTimeZones(leadingNames: string[]): TimeZoneEntry[] {
  const entries = [UTC_ZONE, ...rawTimeZones].map(
    ({ name, group, countryName, alternativeName, abbreviation, mainCities }) => ({
      title: formatTimeZone(name),
      subtitle: `${countryName} · ${alternativeName}`,
      names: [name, ...group],
      searchText: normalizeSearchText(
        [name, ...group.map(formatTimeZone), countryName, alternativeName, abbreviation, ...mainCities].join(
          ' ',
        ),
      ),
    }),
  );
  return sortBy(entries, [({ names }) => !names.some((name) => leadingNames.includes(name)), 'title']);
}

export function filterTimeZones(entries: TimeZoneEntry[], query: string): TimeZoneEntry[] {
  const searchText = normalizeSearchText(query);
  return entries.filter((entry) => entry.searchText.includes(searchText));
}

/** An older phone may know a zone only by an alias, such as Europe/Kiev. */
export function findKnownName(entry: TimeZoneEntry): string | undefined {
  return entry.names.find(isKnownTimeZone);
}
