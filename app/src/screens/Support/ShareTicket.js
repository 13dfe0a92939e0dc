import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { share } from '../../device/share';
import { formatDateTime } from '../../utils/dates';

/** Gives the shopper their own copy of a complaint. */
export function ShareTicket({ ticket: { number, about, messages } }) {
  const { t } = useTranslation('support');

  function shareCopy() {
    const heading = [t('numbered', { number }), about].filter(Boolean);
    const entries = messages.map(({ from, text, at }) => {
      const author = from === 'user' ? t('chat.you') : t('chat.team');
      return `${author} · ${formatDateTime(at)}\n${text}`;
    });
    share({ message: [heading.join(' · '), ...entries].join('\n\n') });
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('chat.share')}
      onPress={shareCopy}
    />
  );
}
