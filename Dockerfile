ARG NODE_VERSION=22

# The full image has the compiler that better-sqlite3 needs where it has no ready-made binary.
FROM node:${NODE_VERSION}-bookworm AS build
WORKDIR /source
COPY . .
# Installing also builds the web app and the server.
RUN npm ci --no-audit --no-fund \
  && npm pack --pack-destination /tmp \
  && npm install --prefix /app --no-audit --no-fund /tmp/home-workout-meal-plan-*.tgz

FROM node:${NODE_VERSION}-bookworm-slim
COPY --from=build /app /app
ENV PATH=/app/node_modules/.bin:$PATH NODE_ENV=production
ENV APP_MODE=production DATA_DIR=/data PORT=3000
# Lets glibc give back the memory that re-encoding a photo took.
ENV MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=262144
# Otherwise Node sizes its heap by the host's memory, and lets garbage pile up.
ENV NODE_OPTIONS=--max-old-space-size=512
RUN install -d -o node -g node -m 700 /data /backups
USER node
WORKDIR /backups
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["home-workout-meal-plan"]
