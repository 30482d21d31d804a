const { readFile } = require("node:fs/promises");
const { createServer } = require("node:http");

const server = createServer(async (request, response) => {
  console.log(`${request.method} ${request.url}`);
  response.setHeader("Content-Type", "text/html; charset=utf-8");
  response.end(await readFile(`${__dirname}/current/index.html`));
});

server.listen(0, "127.0.0.1", () => console.log(`Shop listening on port ${server.address().port}`));
