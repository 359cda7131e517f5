import { Screen } from '../layout/Screen';
import { Scroll } from '../layout/Scroll';
import { Button } from '../ui/Button';
import { Problem } from '../ui/Text';

/** A scrolling form with a sticky submit button, and the server's refusal above it. */
export function FormScreen({ header, form, submit, scrollRef, children }) {
  const footer = (
    <>
      <Problem centre>{form.failure?.message}</Problem>
      <Button writes {...submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Scroll ref={scrollRef}>{children}</Scroll>
    </Screen>
  );
}
