import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/theme/useTheme';

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.hairline }} />;
}

/** A short list with hairlines between its rows. A list of unbounded length uses FlatList with Divider. */
export function List({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
