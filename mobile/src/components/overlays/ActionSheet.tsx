import { DividedList } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** False entries are skipped, so that an action can be conditional. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                titleColor={action.isDestructive ? 'danger' : 'text'}
                trailingIcon={null}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </DividedList>
    </Sheet>
  );
}
