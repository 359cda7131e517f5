import {
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  count,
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
    mapFile: orNull(
      answerOf(
        'MapFile',
        'A PMTiles extract on this server, to read in ranges',
        {
          url: string,
          maxZoom: count,
          attribution: described(string, 'Its credit, as HTML'),
        },
      ),
    ),
    sendsEmail: described(
      boolean,
      'Whether addresses can be verified, and notices mailed',
    ),
    contactEmail: orNull(string),
    termsUrl: orNull(string),
    privacyUrl: orNull(string),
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
