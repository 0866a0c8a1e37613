import { buildHymnUrl } from '@prelude/domain/hymns/hymnLink';
import { listFilledOfficers, listFilledRows, type ProgramRow } from '@prelude/domain/programs/programRows';
import type { PublicProgramContent } from '@prelude/domain/programs/programSchemas';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Column } from '../Stack';
import { NumberTile } from '../Tile';
import { ICON_BY_ITEM_TYPE } from './itemIcons';
import { OfficerGrid } from './OfficerGrid';

interface ProgramCardsProps {
  program: PublicProgramContent;
  hymnUrlPattern: string | null;
  onOpenUrl: (url: string) => void;
}

function ItemRow({
  row,
  hymnUrlPattern,
  onOpenUrl,
}: Omit<ProgramCardsProps, 'program'> & { row: ProgramRow }) {
  const { type, label, heading, details, hymnNumber } = row;
  if (type === 'sacrament') {
    return (
      <Column gap="none" style={styles.sacrament}>
        <AppText variant="serifBody" isCentered>
          {heading}
        </AppText>
        {details.length > 0 && (
          <AppText variant="detail" color="soft" isCentered>
            {details.join('\n')}
          </AppText>
        )}
      </Column>
    );
  }

  const rowProps = { caption: label, title: heading, details };
  if (hymnNumber === null) return <ListRow {...rowProps} icon={ICON_BY_ITEM_TYPE[type]} />;
  const tile = <NumberTile value={hymnNumber} />;
  const hymnUrl = buildHymnUrl(hymnUrlPattern, hymnNumber);
  if (hymnUrl === null) return <ListRow {...rowProps} leading={tile} />;
  return (
    <ListRow
      {...rowProps}
      leading={tile}
      trailingIcon="musical-notes"
      accessibleName={`${[label, heading, ...details].filter(Boolean).join(', ')}. Open the music for number ${hymnNumber}`}
      onPress={() => onOpenUrl(hymnUrl)}
    />
  );
}

/** A program as members read it. */
export function ProgramCards({ program, ...linkProps }: ProgramCardsProps) {
  const officers = listFilledOfficers(program);
  const rows = listFilledRows(program.items);
  const { theme, streamUrl } = program;
  return (
    <Column>
      {streamUrl ? (
        <Button
          label="Join online"
          variant="primary"
          icon="videocam-outline"
          onPress={() => linkProps.onOpenUrl(streamUrl)}
        />
      ) : null}
      {(officers.length > 0 || theme !== '') && (
        <Card>
          {theme !== '' && (
            <AppText variant="serifBody" color="accent" isCentered>
              {theme}
            </AppText>
          )}
          {officers.length > 0 && <OfficerGrid officers={officers} />}
        </Card>
      )}
      {rows.length > 0 && (
        <ListCard>
          {rows.map((row) => (
            <ItemRow key={row.id} row={row} {...linkProps} />
          ))}
        </ListCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ sacrament: { paddingVertical: spacing.lg } });
