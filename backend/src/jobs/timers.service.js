import { Dependencies, Injectable } from '@nestjs/common';
import { ModuleRef } from '@nestjs/core';
import { Interval } from '@nestjs/schedule';
import pLimit from 'p-limit';
import { Clock } from '../common/clock.js';
import { LOG } from '../common/log.js';
import { jobsOf } from './schedule.js';

const TICK_MS = 15_000;
const SHORT_TICK_MS = 2000;

/** Runs each job in a lane of its own, so that one which hangs or fails holds up no other. */
@Injectable()
@Dependencies(Clock, LOG, ModuleRef)
export class TimersService {
  #stopping = new AbortController();
  #runs = new Set();

  constructor(clock, log, modules) {
    this.clock = clock;
    this.log = log;
    const get = (service) => modules.get(service, { strict: false });
    this.jobs = jobsOf(get, this.#stopping.signal).map((job) => ({
      ...job,
      dueAt: job.firstAfter && clock.after(job.firstAfter),
      lane: pLimit(1),
    }));
  }

  onApplicationBootstrap() {
    this.tick();
  }

  @Interval('timers', TICK_MS)
  tick() {
    for (const job of this.jobs) this.#queue(job);
  }

  @Interval('prompt timers', SHORT_TICK_MS)
  shortTick() {
    for (const job of this.jobs) if (job.prompt) this.#queue(job);
  }

  /** Resolves once a full round, started after this call, has finished, with all that it woke. */
  async runDue() {
    this.tick();
    await this.#untilIdle();
  }

  async #untilIdle() {
    while (this.#runs.size > 0) await Promise.all(this.#runs);
  }

  #queue(job) {
    if (job.queued) return;
    job.queued = true;
    const run = job
      .lane(() => {
        job.queued = false;
        return this.#run(job);
      })
      .finally(() => this.#runs.delete(run));
    this.#runs.add(run);
  }

  async #run(job) {
    if (this.#stopping.signal.aborted || job.dueAt > this.clock.now()) return;
    try {
      const didWork = await job.run();
      if (job.every) job.dueAt = this.clock.after(job.every);
      if (job.wakes && didWork)
        this.#queue(this.jobs.find(({ name }) => name === job.wakes));
    } catch (err) {
      this.log.error(
        { err, job: job.name },
        'a timer failed and will run again',
      );
    }
  }

  async onApplicationShutdown() {
    this.#stopping.abort();
    await this.#untilIdle();
  }
}
