# docs/operations.md says how to run it, and what has been checked.
FROM node:22-bookworm-slim AS base
WORKDIR /opt/telemed

FROM base AS source
COPY . .

FROM source AS build
RUN npm run build

# The server's own packages, at the lockfile's versions: none of the app's, and no tools.
FROM source AS packages
RUN npm ci --omit=dev --workspaces=false --no-audit --no-fund

FROM base
COPY --from=packages /opt/telemed/node_modules node_modules
COPY --from=build /opt/telemed/apps/server/package.json apps/server/
COPY --from=build /opt/telemed/apps/server/bin apps/server/bin
COPY --from=build /opt/telemed/apps/server/dist apps/server/dist
RUN ln -s /opt/telemed/apps/server/bin/telemed.js /usr/local/bin/telemed \
  && install -d -o node -g node -m 700 /var/lib/telemed

ENV NODE_ENV=production TELEMED_DATA=/var/lib/telemed TELEMED_HOST=0.0.0.0 PORT=4400
USER node
VOLUME /var/lib/telemed
EXPOSE 4400
HEALTHCHECK --interval=15s --timeout=5s --start-period=60s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/readyz`).then((answer) => process.exit(answer.ok ? 0 : 1))"]

# No shell and no npm stand between, so SIGTERM reaches the server, which drains.
ENTRYPOINT ["telemed"]
CMD ["serve"]
