const path = require("node:path");

module.exports = {
  apps: [
    { name: "shop", script: "server.js", cwd: path.join(__dirname, "../bakery") },
    { name: "mailer", script: "mailer.js", cwd: __dirname },
    { name: "image-worker", script: "image-worker.js", cwd: __dirname, max_restarts: 3, min_uptime: 60000 },
  ],
};
