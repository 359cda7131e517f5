import {
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  currency,
  described,
  orNull,
  string,
} from './answers.js';

export const HealthAnswer = answerOf('Health', 'The server is well', {
  status: choiceOf(['ok']),
});

export const InstallationAnswer = answerOf(
  'Installation',
  'What the operator has chosen',
  {
    currency,
    mapTileUrl: orNull(string, 'A template with `{z}`, `{x}` and `{y}`'),
    mapAttribution: orNull(string, 'The credit to show with those tiles'),
    demo: described(boolean, 'Whether this is the demo, with its sample data'),
    sampleSignIns: arrayOf(
      answerOf(
        'SampleSignIn',
        'An account of the demo. No other server has any',
        { name: string, email: string, password: string },
      ),
    ),
  },
);
