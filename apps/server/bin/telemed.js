#!/usr/bin/env node
import '../dist/telemed.js'
