import { TestEnvironment } from 'jest-environment-node';
import withPlainGlobals from '../../../testing/plain-globals.cjs';

export default withPlainGlobals(TestEnvironment);
