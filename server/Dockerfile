FROM node:22-bookworm-slim AS build
WORKDIR /srv/godwit
COPY package.json package-lock.json ./
RUN npm ci
COPY . .
RUN npm run build && npm prune --omit=dev

FROM node:22-bookworm-slim
WORKDIR /srv/godwit
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
# .dockerignore keeps dev/ and tests out. src/ stays, since the operator commands run from it.
COPY --from=build /srv/godwit .
USER node
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=10s --start-period=20s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/ping`).then(r => process.exit(r.ok ? 0 : 1))"]
# Not `npm start`: node must be the process that receives SIGTERM.
CMD ["node", "--enable-source-maps", "dist/main.js"]
