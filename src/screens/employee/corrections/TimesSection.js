import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';

/** Shows each `{ label, text }` of `lines` that has a text as a row, followed by `children`. */
export function TimesSection({ lines, children, ...sectionProps }) {
  return (
    <ListSection {...sectionProps}>
      {lines
        .filter(line => line.text)
        .map(({ label, text }) => (
          <ListItem key={label} title={text} description={label} />
        ))}
      {children}
    </ListSection>
  );
}
