import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Disc, Icon, Row } from '..';
import { Drawing } from '../Drawing';

const End = ({ name }) => (
  <Disc size={84} color="well">
    <Drawing name={name} size={50} />
  </Disc>
);

const Dots = () => [0, 1].map(dot => <Disc key={dot} size={5} color="brass" />);

/** A picture of something, named by its `icon`, going from the phone to the bank. */
export const PhoneToBank = ({ icon }) => (
  <Row aria-hidden style={styles.picture}>
    <End name="phone" />
    <Dots />
    <Disc size={40} color="navy">
      <Icon name={icon} size={20} color="brass" />
    </Disc>
    <Dots />
    <End name="bank" />
  </Row>
);

const styles = StyleSheet.create({
  picture: { justifyContent: 'center', marginTop: space.sm },
});
