import { detectLanguage } from "./languages";

test.each([
  ["/var/www/wp-config.php", "PHP"],
  ["/var/www/INDEX.HTML", "HTML"],
  ["/home/deploy/nginx.conf", "Nginx"],
  ["/etc/nginx/sites-available/example.com", "Nginx"],
  ["/etc/nginx/conf.d/shop.conf.bak", "Nginx"],
  ["/usr/share/nginx/html/index.html", "HTML"],
  ["/var/log/nginx/access.log.1", null],
  ["/var/www/.htaccess", "Apache"],
  ["/etc/apache2/sites-enabled/000-default.conf", "Apache"],
  ["/srv/.env", "Dotenv"],
  ["/srv/.env.production", "Dotenv"],
  ["/srv/Dockerfile", "Dockerfile"],
  ["/etc/systemd/system/shop.service", "systemd"],
  ["/etc/systemd/system/shop.service.d/override.conf", "systemd"],
  ["/etc/redis/redis.conf", "Config"],
  ["/srv/notes.txt", null],
])("%s is %s", (path, expectedLanguage) => {
  expect(detectLanguage(path, "")).toBe(expectedLanguage);
});

test.each([
  ["#!/bin/sh", "Shell"],
  ["#!/usr/bin/env bash", "Shell"],
  ["#!/usr/bin/env -S python3.12 -u", "Python"],
  ["#! /usr/local/bin/node", "JavaScript"],
])("a file that starts with %s is %s", (shebang, expectedLanguage) => {
  expect(detectLanguage("/usr/local/bin/deploy", `${shebang}\n`)).toBe(expectedLanguage);
});
