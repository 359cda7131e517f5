import { Role } from '@nearlend/rules/vocabulary';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../../api';
import { ownAccountCalls } from '../../api/own-account';
import { Field } from '../../components/form/Field';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { PayoutCard } from '../../components/profile/PayoutCard';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { VerifyEmail } from '../../components/profile/VerifyEmail';
import { Icon } from '../../components/ui/Icon';
import { InfoRow } from '../../components/ui/InfoRow';
import { Avatar } from '../../components/ui/Photo';
import { Segments } from '../../components/ui/Segments';
import { Card, Row, Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { useTabBarRoom } from '../../hooks/useTabBarRoom';
import { appearanceChosen, unitChosen } from '../../store/device';
import { selectUser } from '../../store/session';
import { contactsOf } from '../../utils/contact';
import { choicesOf } from '../../utils/format';
import { useStyles } from './ProfileScreen.styles';

const APPEARANCES = choicesOf(['dark', 'light', 'system']);
const UNITS = [
  { value: false, label: 'Kilometres' },
  { value: true, label: 'Miles' },
];

const Figure = ({ value, label }) => (
  <Stack gap={0} align="center" style={useStyles().figure}>
    <Text type="price">{value}</Text>
    <Text type="caption" quiet centre>
      {label}
    </Text>
  </Stack>
);

export function ProfileScreen({ navigation }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const { appearance, inMiles } = useSelector((state) => state.device);
  const account = ownAccountCalls.useAccountQuery().currentData;
  const edit = () => navigation.navigate('EditProfile');
  // A review changes the rating without any notice.
  useFocusEffect(
    useCallback(
      () => void dispatch(api.util.invalidateTags(['Me'])),
      [dispatch],
    ),
  );

  return (
    <Screen header={<TabHeader title="Profile" />}>
      <Scroll gap={16} bottomRoom={useTabBarRoom().room}>
        <Stack align="center">
          <Touch
            aria-label="Change your photo"
            onPress={edit}
            style={styles.avatar}
          >
            <Avatar user={user} size={110} />
            <View style={styles.badge}>
              <Icon name="pencil" size={14} tone="onFill" />
            </View>
          </Touch>
          <Heading type="headline" centre>
            {user.displayName}
          </Heading>
          {account && (
            <Text type="small" quiet centre>
              {contactsOf(account).join(' · ')}
            </Text>
          )}
        </Stack>
        <VerifyEmail />
        <Card
          role="link"
          onPress={() => navigation.navigate('Member', { id: user.id })}
        >
          <Row wrap>
            <Figure value={user.ratingAvg?.toFixed(1) ?? '–'} label="Rating" />
            <Figure value={user.ratingCount} label="Reviews" />
            <Figure
              value={new Date(user.createdAt).getFullYear()}
              label="Member since"
            />
          </Row>
        </Card>
        <Card>
          <InfoRow
            icon="person-outline"
            title="Edit profile"
            detail="Name, photo and home area"
            onPress={edit}
          />
          <InfoRow
            icon="heart-outline"
            title="Saved"
            detail="Items and alerts"
            onPress={() => navigation.navigate('Saved')}
          />
          <InfoRow
            icon="key-outline"
            title="Your account"
            detail="Sign-in, blocks and your data"
            onPress={() => navigation.navigate('Account')}
          />
          <InfoRow
            icon="help-circle-outline"
            title="Help"
            detail="Renting, fees, cancelling and claims"
            onPress={() => navigation.navigate('Guide')}
          />
          {user.role === Role.AGENT && Platform.OS === 'web' && (
            <InfoRow
              icon="shield-outline"
              title="Admin console"
              detail="Claims, reports and disputes"
              onPress={() => navigation.navigate('AdminConsole')}
            />
          )}
          <Field label="Theme">
            <Segments
              name="Theme"
              choices={APPEARANCES}
              value={appearance}
              onChange={(choice) => dispatch(appearanceChosen(choice))}
            />
          </Field>
          <Field label="Distances">
            <Segments
              name="Distances"
              choices={UNITS}
              value={inMiles}
              onChange={(choice) => dispatch(unitChosen(choice))}
            />
          </Field>
        </Card>
        <PayoutCard />
        <SignOutButton />
      </Scroll>
    </Screen>
  );
}
