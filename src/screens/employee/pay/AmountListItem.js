import { AppText } from '../../../components/AppText';
import { ListItem } from '../../../components/ListItem';
import { useFormat } from '../../../hooks/useFormat';

/** A ListItem that ends in an amount of money. Without chevrons, the amounts of a section align. */
export function AmountListItem({ amount, isTotal, ...listItemProps }) {
  const { formatMoney } = useFormat();

  return (
    <ListItem
      hasChevron={false}
      right={<AppText variant={isTotal ? 'heading' : 'body'}>{formatMoney(amount)}</AppText>}
      {...listItemProps}
    />
  );
}
