import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Divider } from 'react-native-paper';
import { Card } from './Card';

/** A card of `ListRow`s with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider horizontalInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
