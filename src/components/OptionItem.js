import { colors } from '../theme/tokens';
import { FeatherIcon } from './FeatherIcon';
import { ListItem } from './ListItem';

const ICONS_BY_ROLE = {
  radio: { selected: 'check-circle', unselected: 'circle' },
  checkbox: { selected: 'check-square', unselected: 'square' },
};

/** A ListItem for choosing one option (`role` 'radio') or several ('checkbox'). */
export function OptionItem({ isSelected, role = 'radio', ...listItemProps }) {
  const icons = ICONS_BY_ROLE[role];

  return (
    <ListItem
      {...listItemProps}
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      right={
        <FeatherIcon
          name={isSelected ? icons.selected : icons.unselected}
          color={isSelected ? colors.accent : colors.outline}
        />
      }
    />
  );
}
