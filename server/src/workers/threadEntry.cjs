// Piscina would load an ES module with `require`, and Node 20 aborts the whole process
// if a thread is terminated during that call. `import` is safe to interrupt.
module.exports = import('./tasks.js').then(
  tasks =>
    ({name, task}) =>
      tasks[name](task),
);
