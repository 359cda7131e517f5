import { Catch, Dependencies } from '@nestjs/common';
import { LOG } from '../common/log.js';
import { asRefusal } from '../http/error.filter.js';

/** Acknowledges a failed event with the body that HTTP would give. */
@Catch()
@Dependencies(LOG)
export class SocketErrorFilter {
  constructor(log) {
    this.log = log;
  }

  catch(error, host) {
    const { body } = asRefusal(error, this.log);
    host.getArgs().find((each) => typeof each === 'function')?.(body);
  }
}
