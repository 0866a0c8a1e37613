import { normalizeForSearch, searchByText } from '@prelude/domain/text/search';
import { isKnownTimeZone } from '@prelude/domain/time/wardTime';
import { formatTimeZone } from '@prelude/domain/wards/meetingSchedule';
import { rawTimeZones } from '@vvo/tzdb';
import { useMemo, useState } from 'react';
import { PickerField } from '../../components/fields/PickerField';
import { SearchField } from '../../components/fields/TextField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetList } from '../../components/overlays/SheetList';

interface TimeZoneFieldProps {
  value: string;
  error: string | undefined;
  onChange: (timeZone: string) => void;
}

/** tzdb lists only a zone's four largest cities, which omits places that have many wards. */
const EXTRA_PLACES_BY_ZONE: Record<string, string[]> = {
  'America/Denver': ['Salt Lake City', 'Provo', 'Utah', 'Idaho'],
  'America/Phoenix': ['Arizona'],
  'America/Los_Angeles': ['Las Vegas', 'Seattle', 'California'],
};

function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Every zone, starting with those in the country of `currentZone`. */
function listZones(currentZone: string) {
  const country = (
    rawTimeZones.find(({ name }) => name === currentZone) ??
    rawTimeZones.find(({ group }) => group.includes(currentZone))
  )?.countryCode;
  const sortedZones = [
    ...rawTimeZones.filter(({ countryCode }) => countryCode === country),
    ...rawTimeZones.filter(({ countryCode }) => countryCode !== country),
  ];
  return sortedZones.map(({ name, alternativeName, mainCities, countryName, group }) => {
    const extraPlaces = EXTRA_PLACES_BY_ZONE[name] ?? [];
    const places = [...new Set([getCityName(name), ...extraPlaces, ...mainCities, countryName])].join(', ');
    return {
      name,
      aliases: group,
      title: alternativeName,
      places,
      searchText: normalizeForSearch(`${places} ${alternativeName} ${group.join(' ')}`),
    };
  });
}

interface TimeZoneSheetProps {
  currentZone: string;
  onChoose: (timeZone: string) => void;
  onClose: () => void;
}

function TimeZoneSheet({ currentZone, onChoose, onClose }: TimeZoneSheetProps) {
  const zones = useMemo(() => listZones(currentZone), [currentZone]);
  const [query, setQuery] = useState('');
  const matches = searchByText(zones, query);

  function chooseZone({ name, aliases }: (typeof zones)[number]): void {
    // An older phone may know the zone only by a previous name.
    onChoose([name, ...aliases].find(isKnownTimeZone) ?? name);
    onClose();
  }

  return (
    <Sheet hasList title="Time zone" onClose={onClose}>
      <SearchField
        label="Search by city, country or zone"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => matches[0] && chooseZone(matches[0])}
        autoFocus
      />
      <SheetList
        entries={matches}
        resetKey={query}
        emptyMessage="No match. Try the nearest large city."
        renderEntry={(zone) => (
          <ListRow
            title={zone.title}
            details={[zone.places]}
            trailingIcon={null}
            onPress={() => chooseZone(zone)}
          />
        )}
      />
    </Sheet>
  );
}

export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = isKnownTimeZone(value)
    ? `${formatTimeZone(value)} (${getCityName(value)})`
    : getCityName(value);
  return (
    <>
      <PickerField label="Time zone" valueText={valueText} error={error} onPress={() => setIsOpen(true)} />
      {isOpen && <TimeZoneSheet currentZone={value} onChoose={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
