import {sampleChanges, type Sample} from '../../domain/sample/generateSample';
import {inChunks} from './engine/database';
import type {Repository} from './engine/repository';

const BATCH = 5000;

/** Stores a generated planner's rows, for the demo and the benchmarks. */
export async function storeSample(
  repository: Repository,
  sample: Sample,
): Promise<void> {
  for (const changes of inChunks(sampleChanges(sample), BATCH)) {
    await repository.run(({commit}) => commit(changes));
  }
}
