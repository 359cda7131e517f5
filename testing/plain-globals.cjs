const vm = require('node:vm');

/**
 * Gives a Jest environment whose sandbox has an ordinary global object. In Node's
 * default one, each use of a global such as `Math` or `Promise` is a call into C++.
 */
module.exports = (Environment) =>
  class extends Environment {
    constructor(...settings) {
      const { createContext } = vm;
      vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
      try {
        super(...settings);
      } finally {
        vm.createContext = createContext;
      }
    }
  };
