import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, DarkCard, IconButton, Row, Text } from '../../components';
import { formatPhone } from '../../utils/phone';

export function ProfileCard({ user, onEdit }) {
  const { t } = useTranslation('account');
  return (
    <DarkCard outlined>
      <Row gap="md">
        <Avatar ground="paper" name={user.name} />
        <View style={styles.words}>
          {user.isMember && (
            <Text variant="caps" color="brass">
              {t('member')}
            </Text>
          )}
          <Text variant="heading" color="white" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="caption" color="dim">
            {formatPhone(user.phone)}
          </Text>
          {user.email && (
            <Text variant="caption" color="dim" numberOfLines={1}>
              {user.email}
            </Text>
          )}
        </View>
        <IconButton
          icon="pencil-outline"
          variant="brass"
          label={t('edit')}
          onPress={onEdit}
        />
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
