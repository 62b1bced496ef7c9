import { bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { base64 } from '@scure/base';

import { BLOCK_BYTE_COUNT, getBlockMask, type TransferFrame } from './transferFrame';
import { DomainError } from '../errors/DomainError';

/** The XOR of the source blocks in mask equals value. */
interface Equation {
  mask: bigint;
  value: bigint;
}

function subtractEquation(target: Equation, source: Equation) {
  target.mask ^= source.mask;
  target.value ^= source.value;
}

/** Solves one transfer's frames, in any order, by incremental Gauss-Jordan elimination over GF(2). */
export class FrameDecoder {
  readonly firstFrame: TransferFrame;
  /** Each pivotBit occurs in the mask of its own equation only. */
  private readonly equations: (Equation & { pivotBit: bigint })[] = [];

  constructor(firstFrame: TransferFrame) {
    this.firstFrame = firstFrame;
  }

  get completedFraction(): number {
    return this.equations.length / this.firstFrame.n;
  }

  /** A duplicate or redundant frame changes nothing. */
  addFrame(frame: TransferFrame): void {
    if (frame.id !== this.firstFrame.id || frame.n !== this.firstFrame.n)
      throw new DomainError('transferIdMismatch');

    const equation = {
      mask: getBlockMask(frame.i, frame.n),
      value: bytesToNumberBE(base64.decode(frame.data)),
    };
    for (const storedEquation of this.equations) {
      if (equation.mask & storedEquation.pivotBit) subtractEquation(equation, storedEquation);
    }
    if (equation.mask === 0n) return;

    const lowestSetBit = equation.mask & -equation.mask;
    for (const storedEquation of this.equations) {
      if (storedEquation.mask & lowestSetBit) subtractEquation(storedEquation, equation);
    }
    this.equations.push({ ...equation, pivotBit: lowestSetBit });
  }

  /** Returns null until every block is solved. */
  getPayload(): Uint8Array<ArrayBuffer> | null {
    if (this.completedFraction < 1) return null;
    const orderedEquations = [...this.equations].sort((first, second) =>
      first.pivotBit < second.pivotBit ? -1 : 1,
    );
    const blocks = orderedEquations.map(({ value }) => numberToBytesBE(value, BLOCK_BYTE_COUNT));
    return concatBytes(...blocks).slice(0, this.firstFrame.size);
  }
}
