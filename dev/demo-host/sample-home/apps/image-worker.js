const { watch } = require("node:fs");

// Fails until someone creates the directory.
watch(`${__dirname}/../bakery/incoming`, (_event, name) => console.log(`Resizing ${name}`));
console.log("Waiting for images");
