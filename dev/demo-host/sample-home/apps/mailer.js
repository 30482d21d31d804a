const { pbkdf2Sync, randomInt } = require("node:crypto");

let orderNumber = 1040;

function sendConfirmation() {
  orderNumber += 1;
  const messageId = pbkdf2Sync(String(orderNumber), "bakery", randomInt(1000, 200000), 4, "sha256").toString("hex");
  if (orderNumber % 7 === 0) console.error(`Order ${orderNumber}: mailbox busy, will retry`);
  else console.log(`Order ${orderNumber}: confirmation sent (${messageId})`);
}

sendConfirmation();
setInterval(sendConfirmation, 3000);
