import { Linking, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useInstallation } from '../../hooks/useInstallation';
import { toastShown } from '../../store/toast';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

/** Those that the operator has set. `children` come first. */
export function TownLinks({ children }) {
  const dispatch = useDispatch();
  const { contactEmail, termsUrl, privacyUrl } = useInstallation();
  const links = [
    ['Contact', contactEmail && `mailto:${contactEmail}`, contactEmail],
    ['Terms', termsUrl],
    ['Privacy', privacyUrl],
  ].filter(([, url]) => url);
  return (
    <Row wrap gap={0} style={styles.centred}>
      {children}
      {links.map(([label, url, shown = url]) => (
        <Button
          key={label}
          label={label}
          kind="link"
          onPress={() =>
            Linking.openURL(url).catch(() => dispatch(toastShown(shown)))
          }
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
