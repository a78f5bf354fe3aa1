import { formatPhone } from '@estatecrew/domain/accounts/phones.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';
import InfoRow from '../ui/InfoRow.js';
import Row from '../layout/Row.js';
import { GAP, RADII, TONES } from '../../constants/theme.js';
import { getDisplayName } from '../../hooks/useMemberName.js';

const ROLE_TONES = {
  manager: 'violet',
  repair: 'blue',
  service: 'green',
  quality: 'amber',
  security: 'cyan',
  finance: 'violet',
  grounds: 'green',
};

/** A member's initial, name, roles and contact details, as the content of a Card. */
export default function MemberSummary({ member, accessory }) {
  const { t } = useTranslation();
  const name = getDisplayName(member);
  const { fill, text } = TONES[ROLE_TONES[member.roles[0]] ?? 'grey'];
  return (
    <>
      <Row gap={GAP}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: fill }]}>
          <AppText variant="header" color={text}>
            {[...name][0].toUpperCase()}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="title">{name}</AppText>
          <Row wraps gap={6}>
            {member.status !== 'active' && (
              <Badge
                tone={member.status === 'pending' ? 'amber' : 'red'}
                label={t(`staff.statuses.${member.status}`)}
              />
            )}
            {member.roles.map(role => (
              <Badge
                key={role}
                tone={ROLE_TONES[role]}
                label={t(`roles.${role}`)}
              />
            ))}
            {member.isManaged && (
              <Badge icon="key-outline" label={t('staff.phoneOnly')} />
            )}
          </Row>
        </View>
        {accessory}
      </Row>
      <Row wraps style={styles.contacts}>
        <InfoRow icon="call-outline" text={formatPhone(member.phone)} />
        <View style={styles.email}>
          <InfoRow icon="mail-outline" text={member.email} numberOfLines={1} />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: RADII.pill,
  },
  texts: { flex: 1, gap: 6 },
  contacts: { columnGap: 20 },
  email: { maxWidth: '100%' },
});
