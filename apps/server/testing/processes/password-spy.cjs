// Preloaded into a server under test. It prints a line each time that a password is really checked against a hash.
const argon2 = require('@node-rs/argon2')

const { verify } = argon2
argon2.verify = (...args) => {
  console.log('A password was checked')
  return verify(...args)
}
