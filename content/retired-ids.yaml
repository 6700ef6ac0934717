# Activities that shipped and were then withdrawn. Their ids are never used
# again, because families' histories still refer to them. List one like this:
#
# - id: sock-skating
#   reason: Too slippery on hard floors.
