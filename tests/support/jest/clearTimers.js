// A force-quit leaves the timeouts of unanswered requests behind, which would outlive the file.
const timers = [];

globalThis.setTimeout = new Proxy(globalThis.setTimeout, {
  apply(startTimer, _thisArgument, args) {
    const timer = startTimer(...args);
    timers.push(new WeakRef(timer));
    return timer;
  },
});

exports.clearTimers = () => {
  for (const timer of timers.splice(0)) clearTimeout(timer.deref());
};
