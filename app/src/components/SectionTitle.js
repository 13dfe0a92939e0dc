import { StyleSheet } from 'react-native';
import { LinkButton } from './LinkButton';
import { Row } from './Row';
import { Text } from './Text';

/** `children` sit beside the title. `action` is `{label, onPress, spokenLabel}`. */
export function SectionTitle({ title, action, style, children }) {
  return (
    <Row style={style}>
      <Row wrap style={styles.start}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {children}
      </Row>
      {action && <LinkButton inline {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  start: { flex: 1 },
  title: { flexShrink: 1 },
});
