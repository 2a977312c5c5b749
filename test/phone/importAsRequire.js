// A Babel plugin. Metro resolves import() within a phone's bundle, and Jest's sandbox has no import().
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [name] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});
