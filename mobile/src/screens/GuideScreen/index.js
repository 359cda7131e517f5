import { ClaimTerms } from '../../components/items/ClaimTerms';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { TownLinks } from '../../components/profile/TownLinks';
import { Card } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { useInstallation } from '../../hooks/useInstallation';
import { TOPICS } from './topics';

export function GuideScreen({ navigation }) {
  const contactEmail = useInstallation().contactEmail;
  return (
    <Screen header={<Header title="Help" onBack={navigation.goBack} />}>
      <Scroll gap={12} hasOnlyText>
        {Object.entries(TOPICS).map(([title, paragraphs]) => (
          <Card key={title} gap={8}>
            <Heading>{title}</Heading>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} quiet>
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
        <Card>
          <Heading>Claims</Heading>
          <ClaimTerms />
        </Card>
        {contactEmail && (
          <Text centre selectable>
            Still stuck? Write to {contactEmail}.
          </Text>
        )}
        <TownLinks />
      </Scroll>
    </Screen>
  );
}
