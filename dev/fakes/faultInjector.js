/** Makes one future call fail. `callNumber` is 1 for the next call of `countCall`. */
export function createFaultInjector(createError) {
  let remainingCallCount = Infinity;

  return {
    scheduleFailure(callNumber) {
      remainingCallCount = callNumber;
    },

    countCall() {
      remainingCallCount -= 1;
      if (remainingCallCount === 0) {
        throw createError();
      }
    },
  };
}
