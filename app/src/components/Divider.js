import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

export function Divider({ style }) {
  return <View style={[styles.line, style]} />;
}

/** Its children with a hairline between each two. */
export function Divided({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.hairline },
});
