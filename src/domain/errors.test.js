import { AppError, getErrorCode } from './errors';

describe('getErrorCode', () => {
  it('returns the code of an AppError', () => {
    expect(getErrorCode(new AppError('rate_limited', 'status=429'))).toBe('rate_limited');
  });

  it('ignores the code property of any other error', () => {
    const error = Object.assign(new Error('native failure'), { code: 'ERR_NATIVE' });

    expect(getErrorCode(error)).toBe('unexpected_error');
  });
});
